import type {Unsubscribe} from '@api/types';

import type {SliceContext} from '../types';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Layout state that outlives a screen or is used outside it. */
export interface LayoutSlice {
  /** The snackbar must not cover the bottom bar. */
  bottomBarHeight: number;
  openDialogCount: number;
  /** The second half of a double tap must not press the button that appears next. */
  isBottomBarLocked: boolean;
  lockBottomBar(): void;
  setBottomBarHeight(height: number): void;
  registerOpenDialog(): Unsubscribe;
}

export function createLayoutSlice({set, get}: SliceContext): LayoutSlice {
  return {
    bottomBarHeight: 0,
    openDialogCount: 0,
    isBottomBarLocked: false,
    lockBottomBar: () => {
      set({isBottomBarLocked: true});
      setTimeout(() => set({isBottomBarLocked: false}), DOUBLE_TAP_INTERVAL_MS);
    },
    setBottomBarHeight: bottomBarHeight => set({bottomBarHeight}),
    registerOpenDialog: () => {
      set({openDialogCount: get().openDialogCount + 1});
      return () => set({openDialogCount: get().openDialogCount - 1});
    },
  };
}
