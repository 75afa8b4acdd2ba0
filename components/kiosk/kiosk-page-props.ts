export interface KioskPageProps {
  /** Call on each keystroke, so that typing restarts the inactivity timeout. */
  onActivity: () => void;
  onClose: () => void;
}
