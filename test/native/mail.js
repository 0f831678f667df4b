import {posix} from 'node:path';

/** react-native-mail, as patched. `drafts` holds what each opened composer showed. */
export function createMail({platform, disk}) {
  // iosResult: 'sent' | 'saved' | 'cancelled' | 'failed'
  const mail = {drafts: [], hasMailAccount: true, iosResult: 'sent'};

  function composeOnIos({subject, body, recipients, attachments}, callback) {
    const typedAttachments = attachments.filter((attachment) => attachment.type);
    if (typedAttachments.some(({path}) => !disk.hasPath(path))) {
      callback('attachment file does not exist');
      return;
    }
    const files = typedAttachments.map(({path, name}) => ({path, name: name ?? posix.parse(path).name}));
    mail.drafts.push({subject, body, recipients, attachments: files});
    if (mail.iosResult === 'failed') {
      callback('failed');
    } else {
      callback(null, mail.iosResult);
    }
  }

  function composeOnAndroid({subject, body, recipients, attachments}, callback) {
    if (attachments.some(({path}) => !disk.isProviderPath(path))) {
      callback('outside_provider_paths');
      return;
    }
    const files = attachments.map(({path}) => ({path, name: posix.basename(path)}));
    mail.drafts.push({subject, body, recipients, attachments: files});
    callback(null, 'opened');
  }

  mail.nativeModule = {
    mail(options, callback) {
      if (!mail.hasMailAccount) {
        callback('not_available');
      } else if (platform === 'ios') {
        composeOnIos(options, callback);
      } else {
        composeOnAndroid(options, callback);
      }
    },
  };
  return mail;
}
