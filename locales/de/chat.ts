import type en from '@/locales/en/chat';

export default {} satisfies typeof en;
