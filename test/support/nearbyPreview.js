/** Drags the header of the full map's sheet to the viewport coordinate `targetY`. */
export async function dragMapSheet(page, targetY) {
  await page.getByText(/^Distances from/).hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width / 3, targetY, { steps: 15 });
  await page.mouse.up();
}
