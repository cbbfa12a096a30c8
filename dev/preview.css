body {
  --expo-router-modal-width: 430px;
  background: #202024;
  color-scheme: dark;
}

/* A phone's width on a desktop browser. */
#root {
  max-width: 430px;
  margin: 0 auto;
}

/* Phones draw no scroll bar beside the content. */
* {
  scrollbar-width: none;
}

.preview-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 100;
  padding: 0 10px;
  transform: translateX(-50%);
  border-radius: 0 0 8px 8px;
  background: #33333a;
  color: #ffffff;
  font: 11px/16px monospace;
}

.preview-panel summary {
  cursor: pointer;
}

.preview-panel label {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin: 8px 0;
}

.preview-dialog {
  width: 260px;
  padding: 20px 20px 8px;
  border: 0;
  border-radius: 20px;
  background: #2a2a2a;
  color: #ffffff;
  font: 14px/20px Inter_400Regular;
  /* An open form sheet disables pointer events on the body. */
  pointer-events: auto;
}

.preview-dialog::backdrop {
  background: #000000b3;
}

.preview-dialog h2 {
  margin: 0;
  font: 17px/22px Inter_600SemiBold;
}

.preview-dialog form {
  text-align: right;
}

.preview-dialog button {
  min-height: 44px;
  padding: 0 4px 0 20px;
  border: 0;
  outline: 0;
  background: none;
  color: #ff6600;
  font: 15px Inter_600SemiBold;
}

.preview-dialog .destructive {
  color: #ff5555;
}

/* Phones keep a covered screen's layout. Without one, its FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
