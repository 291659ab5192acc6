/** Drags `locator` left by `distance` pixels and leaves the mouse button pressed. */
export async function dragLeft(locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  const startX = x + width - 10;
  const startY = y + height - 10;
  await mouse.move(startX, startY);
  await mouse.down();
  await mouse.move(startX - distance, startY, { steps: 12 });
}

/** The toast's container is the pointer target, so Playwright's hit target check is skipped. */
export function pressToast(page, text) {
  return page.getByText(text).click({ force: true });
}
