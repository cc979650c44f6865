const TAP_REACH = 10;

/** A finger that has swiped does not also tap, but a mouse would. */
export function clickLikeAFinger(): void {
  let down = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (down = { x, y }), { capture: true });
  addEventListener(
    'click',
    (click) => {
      const isDrag = click.detail > 0 && Math.hypot(click.x - down.x, click.y - down.y) > TAP_REACH;
      if (isDrag) click.stopPropagation();
    },
    { capture: true },
  );
}
