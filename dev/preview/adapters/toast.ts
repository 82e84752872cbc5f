import type { Toast } from '@/adapters/toast';

const DURATION_MS = 3000;
const STYLE = `
  position: fixed; top: calc(env(safe-area-inset-top) + 8px); left: 50%; translate: -50%;
  width: max-content; max-width: 80vw; padding: 12px 20px; border-radius: 24px; z-index: 1000;
  background: #2b2724; color: white; font: 14px Figtree_600SemiBold; text-align: center;
  pointer-events: none;`;

export const browserToast: Toast = {
  show(message) {
    const element = Object.assign(document.createElement('output'), { textContent: message });
    element.style.cssText = STYLE;
    document.body.append(element);
    setTimeout(() => element.remove(), DURATION_MS);
  },
};
