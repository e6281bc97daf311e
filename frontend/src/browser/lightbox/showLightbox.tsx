import { createRoot } from 'react-dom/client';
// The page's text font comes along, so that it too waits for the first photos.
import '../../styles/roboto.css';
import { PhotoLightbox, type PhotoLightboxProps } from './PhotoLightbox';

// The lightbox portals itself into the body, so its root needs no place there.
const root = createRoot(document.createElement('div'));

export const showLightbox = (props: PhotoLightboxProps | null) =>
  root.render(props && <PhotoLightbox {...props} />);
