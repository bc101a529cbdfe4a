// Loads one pair of brand fonts, when a screen needs it.
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { fontFilesOf } from '../config/fonts';

const faceName = (family, role) => `${family.replaceAll(' ', '')}-${role}`;

/** `fonts` names the face for `heading` and `body` once both have loaded. Until then the system's font serves. */
export function useKitFonts(headingFont, bodyFont) {
  const faces = useMemo(
    () => ({ heading: faceName(headingFont, 'heading'), body: faceName(bodyFont, 'body') }),
    [headingFont, bodyFont],
  );
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const files = fontFilesOf(headingFont, bodyFont);
    const finish = (failed) => () => isCurrent && setOutcome({ faces, failed });
    loadAsync({ [faces.heading]: files.heading, [faces.body]: files.body }).then(finish(false), finish(true));
    return () => {
      isCurrent = false;
    };
  }, [faces, headingFont, bodyFont]);

  const isSettled = outcome?.faces === faces;
  const failed = isSettled && outcome.failed;
  const isReady = isSettled ? !failed : Object.values(faces).every(isLoaded);
  return {
    fonts: isReady ? faces : null,
    problem: failed ? 'The fonts could not be loaded, so a system font is shown.' : null,
  };
}
