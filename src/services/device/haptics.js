// A light tap for a lock, a drop and a save.
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import noop from 'lodash/noop';

// A device with no vibration motor rejects the call, which is no reason to stop.
export const lightTap = () => impactAsync(ImpactFeedbackStyle.Light).catch(noop);
