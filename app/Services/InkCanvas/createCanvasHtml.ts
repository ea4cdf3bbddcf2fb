/** The library's default of 5 is too coarse for small letters. */
const MIN_POINT_DISTANCE = 1.5;
/** A finished stroke stays on the canvas until the app has had time to render it underneath. */
const CLEAR_DELAY_MS = 250;

/**
 * The library treats all pointers as one and ignores `pointercancel`, so this script passes it the
 * events of one pointer at a time. `canvas`, `signaturePad`, `SignaturePad` and `postMessage` are
 * globals of the library's script. It is a string because Hermes does not retain function source.
 */
const POINTER_SCRIPT = `
  const contactIds = new Set();
  let activePointerId;
  let clearTimer;

  // No prop disables the default throttle of 16 ms.
  signaturePad.off();
  signaturePad = new SignaturePad(canvas, { throttle: 0, minDistance: ${MIN_POINT_DISTANCE} });

  function discardStroke() {
    activePointerId = undefined;
    signaturePad.clear();
  }

  function finishStroke(event) {
    const [{ points }] = signaturePad.toData().slice(-1);
    postMessage(JSON.stringify({ points, isStylus: event.pointerType === 'pen' }));
    activePointerId = undefined;
    clearTimer = setTimeout(() => signaturePad.clear(), ${CLEAR_DELAY_MS});
  }

  function addContact(event) {
    contactIds.add(event.pointerId);
    if (contactIds.size === 1) postMessage('BEGIN');
    if (event.pointerType === 'pen') {
      isStylusOnly = true;
      // The palm usually lands before the stylus.
      if (activePointerId !== undefined) discardStroke();
    }
    const isPalm = isStylusOnly && event.pointerType === 'touch';
    if (!isPalm && activePointerId === undefined && event.button === 0) {
      activePointerId = event.pointerId;
      clearTimeout(clearTimer);
    }
  }

  function removeContact(event) {
    if (contactIds.delete(event.pointerId) && contactIds.size === 0) postMessage('END');
  }

  function blockInactivePointer(event) {
    if (event.pointerId !== activePointerId) event.stopPropagation();
  }

  // Capturing listeners run before the library's.
  addEventListener('pointerdown', addContact, true);
  addEventListener('pointerup', removeContact, true);
  addEventListener('pointercancel', removeContact, true);
  for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel']) {
    addEventListener(type, blockInactivePointer, true);
  }

  // Bubbling listeners run after the library's, and only for the active pointer.
  addEventListener('pointerup', finishStroke);
  addEventListener('pointercancel', (event) => {
    // The system cancels a touch that it recognizes as a palm or as its own gesture.
    if (event.pointerType === 'touch') discardStroke();
    else finishStroke(event);
  });

  // Prevents the system's long-press and double-tap gestures from interrupting quick strokes.
  for (const type of ['touchstart', 'touchmove']) {
    canvas.addEventListener(type, (event) => event.preventDefault(), { passive: false });
  }
`;

/** Returns the `customHtml` page of react-native-signature-canvas. It contains no stored data. */
export function createCanvasHtml(libraryScript: string, isStylusOnly: boolean): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>
  body { -webkit-user-select: none; -webkit-tap-highlight-color: transparent; }
  canvas { position: fixed; left: 0; top: 0; width: 100%; height: 100%; }
</style>
<div id="signature-pad"><canvas></canvas></div>
<script>${libraryScript}</script>
<script>let isStylusOnly = ${isStylusOnly};${POINTER_SCRIPT}</script>`;
}
