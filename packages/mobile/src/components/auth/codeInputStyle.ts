import type { TextStyle } from 'react-native';
import { fonts } from '../../styles/theme';

/** Sets an invite code or a verification code in large, spaced characters that are easy to compare with the source. */
export const CODE_INPUT_STYLE: TextStyle = { fontFamily: fonts.display, fontSize: 30, letterSpacing: 6, textAlign: 'center' };
