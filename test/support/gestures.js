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
