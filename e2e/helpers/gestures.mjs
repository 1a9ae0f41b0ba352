const SWIPE_DISTANCE = 120;

export async function swipeLeft(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, {
    steps: 10,
  });
  await mouse.up();
}
