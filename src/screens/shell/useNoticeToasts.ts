import { useEffect } from 'react';
import { strings } from '../../ui/strings';
import { noticeText } from '../../ui/strings/noticeText';
import { showToast } from '../../ui/toasts';
import { useApp } from '../appContext';

export function useNoticeToasts(): void {
  const { notices } = useApp();
  useEffect(
    () =>
      notices.subscribe(({ notice, undo }) =>
        showToast({
          text: noticeText(notice),
          action: undo && { label: strings.common.undo, onPress: () => notices.watch(undo()) },
        }),
      ),
    [notices],
  );
}
