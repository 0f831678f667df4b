import Mailer from 'react-native-mail';

import {wrapErrors} from './wrapErrors';

/**
 * Resolves 'unavailable' without a mail account, otherwise 'opened': on Android when the composer opens, and on iOS
 * when it closes.
 */
function composeMail({subject, body, recipients, attachmentPath}) {
  // iOS drops an attachment without `type`, and its default `name` has no extension.
  const attachment = {path: attachmentPath, type: 'pdf', name: attachmentPath.split('/').pop()};
  // Android's default chooser title is English in every locale.
  const options = {subject, body, recipients, attachments: [attachment], customChooserTitle: subject};

  return new Promise((resolve, reject) => {
    Mailer.mail(options, (errorText) => {
      if (!errorText) {
        resolve('opened');
      } else if (errorText === 'not_available') {
        resolve('unavailable');
      } else {
        reject(new Error(`Mailer.mail failed: ${errorText}`));
      }
    });
  });
}

export const mailComposer = {composeMail: wrapErrors('mail_failed', composeMail)};
