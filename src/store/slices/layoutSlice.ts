import type {Unsubscribe} from '@api/types';

import type {SliceContext} from '../types';

/** What the components at the app's root need to know about the visible screen. */
export interface LayoutSlice {
  /** The snackbar must not cover the bottom bar. */
  bottomBarHeight: number;
  openDialogCount: number;
  setBottomBarHeight(height: number): void;
  registerOpenDialog(): Unsubscribe;
}

export function createLayoutSlice({set, get}: SliceContext): LayoutSlice {
  return {
    bottomBarHeight: 0,
    openDialogCount: 0,
    setBottomBarHeight: bottomBarHeight => set({bottomBarHeight}),
    registerOpenDialog: () => {
      set({openDialogCount: get().openDialogCount + 1});
      return () => set({openDialogCount: get().openDialogCount - 1});
    },
  };
}
