const VERTICAL_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };
const HORIZONTAL_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};

const getFocusableElements = () =>
  Array.from(
    document.querySelectorAll<HTMLElement>('a, input, button:enabled'),
  ).filter(element => element.getClientRects().length > 0);

/** A TV remote has no Tab key, so the arrow keys move the focus. */
export const moveFocusByArrowKey = (event: KeyboardEvent) => {
  if (event.altKey || event.metaKey || event.isComposing) return;
  const isEditing = event.target instanceof HTMLInputElement;
  const step =
    VERTICAL_STEPS[event.key] ??
    (isEditing ? undefined : HORIZONTAL_STEPS[event.key]);
  if (step === undefined) return;

  const elements = getFocusableElements();
  const index = elements.indexOf(document.activeElement as HTMLElement);
  const nextElement = elements[index === -1 ? 0 : index + step];
  if (!nextElement) return;
  event.preventDefault();
  nextElement.focus();
};
