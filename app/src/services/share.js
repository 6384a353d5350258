import {Share} from 'react-native';

/** Opens the system's share sheet. The link goes in the message, as Android takes nothing else. */
export const shareLink = ({title, text, url}) =>
  Share.share({title, message: `${text}\n${url}`}, {dialogTitle: title, subject: title});
