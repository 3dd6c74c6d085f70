import auth from './en/auth.json';
import camera from './en/camera.json';
import carLookup from './en/carLookup.json';
import common from './en/common.json';
import decision from './en/decision.json';
import finding from './en/finding.json';
import home from './en/home.json';
import inspection from './en/inspection.json';
import locationGate from './en/locationGate.json';
import pin from './en/pin.json';
import profile from './en/profile.json';
import releaseNotes from './en/releaseNotes.json';
import report from './en/report.json';
import sending from './en/sending.json';
import startup from './en/startup.json';

export const en = {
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
