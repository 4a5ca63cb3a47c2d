const TOAST_DURATION_MS = 3000;

export function showBrowserToast(text: string): void {
  const element = document.createElement('div');
  element.role = 'status';
  element.textContent = text;
  element.style.cssText = `
    position: fixed; top: 16px; left: 50%; transform: translateX(-50%); width: max-content; max-width: 80vw;
    padding: 10px 16px; border-radius: 20px; background: #262a38; color: white; font: 15px system-ui;
    pointer-events: none;`;
  document.body.append(element);
  setTimeout(() => element.remove(), TOAST_DURATION_MS);
}
