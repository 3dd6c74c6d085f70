import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { CompanyState } from './CompanyState';

const SMTP_TEMPORARY_FAILURE = 451;

export function createSmtpServer(state: CompanyState): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(_address, _session, callback) {
      const rule = state.failures.consumeRule('sendMail');
      callback(
        rule && Object.assign(new Error(rule.text), { responseCode: SMTP_TEMPORARY_FAILURE }),
      );
    },
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        state.mail.push({ to, subject, text });
        callback();
      }, callback);
    },
  });
}
