// The chosen photo and its colors. The pixels are kept, so another count needs no new photo.
import { useEffect, useMemo, useState } from 'react';
import { PHOTO_COLORS } from '../../constants/limits';
import { useImageChoice } from '../../hooks/useImageChoice';
import { readPhoto } from '../../services/device/readPhoto';
import { dominantColors } from '../../utils/color';
import { Refusal } from '../../utils/refusal';

async function readVisiblePhoto(uri) {
  const photo = await readPhoto(uri);
  if (photo.pixels.some((byte, at) => at % 4 === 3 && byte > 0)) return photo;
  throw new Refusal('That image is fully transparent, so it has no colors.');
}

export function usePhotoColors() {
  const [photo, setPhoto] = useState(null);
  const [count, setCount] = useState(PHOTO_COLORS.initial);
  const { status, problem, choose } = useImageChoice(readVisiblePhoto, setPhoto);
  const colors = useMemo(() => photo && dominantColors(photo.pixels, count), [photo, count]);

  useEffect(() => {
    choose();
  }, [choose]);

  return { photo, colors, count, setCount, status, problem, choose };
}
