import auth from './ru/auth.json';
import camera from './ru/camera.json';
import carLookup from './ru/carLookup.json';
import common from './ru/common.json';
import decision from './ru/decision.json';
import finding from './ru/finding.json';
import home from './ru/home.json';
import inspection from './ru/inspection.json';
import locationGate from './ru/locationGate.json';
import pin from './ru/pin.json';
import profile from './ru/profile.json';
import releaseNotes from './ru/releaseNotes.json';
import report from './ru/report.json';
import sending from './ru/sending.json';
import startup from './ru/startup.json';

export const ru = {
  auth,
  camera,
  carLookup,
  common,
  decision,
  finding,
  home,
  inspection,
  locationGate,
  pin,
  profile,
  releaseNotes,
  report,
  sending,
  startup,
};
