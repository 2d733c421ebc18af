/** A new window would be blocked, because the URL arrives after the tap. An attachment leaves the page open. */
export async function openDownload(url: string): Promise<void> {
  window.location.assign(url);
}
