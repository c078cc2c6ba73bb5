import { UserFacingError } from '../errors';

const MESSAGES_BY_REASON = {
  'not-a-backup': 'This isn’t a Stacktally backup. Choose a file that ends in .stacktally.',
  'newer-format':
    'This backup is from a newer version of Stacktally. Update the app to restore it.',
  truncated:
    'This backup is incomplete: the end of the file is missing. Download or copy it again.',
  damaged: 'This backup is damaged and can’t be opened. Try another copy of the file.',
  'too-large': 'A backup can be at most 200 MB, and this is larger.',
  'wrong-code':
    'This code doesn’t open this backup. Check it for typos. Each backup has its own code.',
};

export class BackupError extends UserFacingError {
  override name = 'BackupError';

  constructor(readonly reason: keyof typeof MESSAGES_BY_REASON) {
    super(MESSAGES_BY_REASON[reason]);
  }
}
