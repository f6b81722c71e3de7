import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

// A phone moves the focus by itself when a page or a modal comes and goes.

export function useFocusReturn(): void {}

export function usePageFocus(_page: RefObject<ComponentRef<typeof View> | null>, _shown: boolean) {}
