import { toast } from '../toast/toast';

async function copy(url: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(url);
    toast.success('Link copied');
  } catch {
    toast.error('The link could not be copied', { description: url });
  }
}

/** Offers a link to one of the app's screens, or copies it where the browser cannot share. */
export function shareLink(title: string, path: string): void {
  const url = new URL(path, location.origin).href;
  // Closing the share sheet rejects, and is no fault.
  if ('share' in navigator) navigator.share({ title, url }).catch(() => undefined);
  else void copy(url);
}
