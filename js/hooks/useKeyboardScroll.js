import {useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

// Leaves room for the error or the character count under a field.
const BOTTOM_MARGIN = 32;

/** Returns props for a ScrollView or FlatList that scroll its focused field above the keyboard, which iOS does not. */
export function useKeyboardScroll() {
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current?.getScrollResponder();
      const content = scrollView?.getInnerViewRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !content?.contains(input)) {
        return;
      }
      input.measureLayout(content, (left, top, width, height) => {
        const offset = top + height + BOTTOM_MARGIN - viewportHeightRef.current;
        scrollView.scrollTo({y: Math.max(0, Math.min(top, offset))});
      });
    });
    return () => subscription.remove();
  }, []);

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return {ref: scrollRef, onLayout: handleLayout};
}
