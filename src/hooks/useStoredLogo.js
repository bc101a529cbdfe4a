// A kit's logo, or null while it loads and where its file is missing.
import { useEffect, useState } from 'react';
import { storedLogo } from '../services/logo';

export function useStoredLogo(name) {
  const [found, setFound] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const show = (logo) => isCurrent && setFound({ name, logo });
    if (name) storedLogo(name).then(show, () => show(null));
    return () => {
      isCurrent = false;
    };
  }, [name]);

  return found && found.name === name ? found.logo : null;
}
