import type { NativeScrollEvent, ScrollView } from 'react-native';

/** How often, and how many times, an order that the scroller has not carried out is given again. */
const RETRY_MS = 32;
const MAX_TRIES = 12;

/**
 * Moves a scroll view, and believes only what it reports back. An order can be lost: Android carries it out
 * before a taller content is mounted, and so cuts it short, and a browser ignores it while the view is hidden.
 */
export class Scroller {
  /** Where the scroll view last said that it was. */
  private reported = 0;
  /** Where it has been told to go, until it says that it could. */
  private wanted: number | undefined;
  private isHidden = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private view: Pick<ScrollView, 'scrollTo'> | null = null;
  private onPosition: ((top: number) => void) | undefined;

  attach(view: Scroller['view']): void {
    this.view = view;
    if (!view) this.stop();
  }

  /** The listener hears where the scroll view really is. */
  listen(onPosition: (top: number) => void): void {
    this.onPosition = onPosition;
  }

  /** Where it is, or is about to be. */
  get top(): number {
    return this.wanted ?? this.reported;
  }

  moveTo(top: number): void {
    if (top !== this.top) this.order(top);
  }

  /** A view that comes back may have been reset, or have missed an order, with no word of either. */
  setHidden(isHidden: boolean): void {
    if (isHidden === this.isHidden) return;
    this.isHidden = isHidden;
    this.order(this.top);
  }

  report({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    if (layoutMeasurement.height === 0) return;
    this.reported = contentOffset.y;
    const reach = Math.max(0, contentSize.height - layoutMeasurement.height);
    if (this.wanted === undefined || reach + 1 >= this.wanted) this.accept();
  }

  private stop(): void {
    clearTimeout(this.timer);
  }

  private order(top: number, triesLeft = MAX_TRIES): void {
    this.stop();
    this.wanted = top;
    if (this.isHidden) return;
    this.timer = setTimeout(() => (triesLeft > 1 ? this.order(top, triesLeft - 1) : this.giveUp()), RETRY_MS);
    this.view?.scrollTo({ y: top, animated: false });
  }

  /** It may have moved without saying so, and is sent back to where it last said that it was. */
  private giveUp(): void {
    this.accept();
    this.view?.scrollTo({ y: this.reported, animated: false });
  }

  private accept(): void {
    this.stop();
    this.wanted = undefined;
    this.onPosition?.(this.reported);
  }
}
