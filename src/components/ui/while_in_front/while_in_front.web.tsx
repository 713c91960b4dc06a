import { useIsFocused } from "@react-navigation/native";
import {
  Activity,
  type ReactElement,
  type ReactNode,
  memo,
  useEffect,
  useRef,
  useState,
} from "react";
import { View } from "react-native";

const Held = memo(
  function Held({ children }: { children: ReactNode; isAwake: boolean }): ReactNode {
    return children;
  },
  (_before, next) => !next.isAwake,
);

// FlashList keeps stale indexes if its data changes while its effects are off, so new data waits
// until they have run again.
function OnceAwake({ children }: { children: ReactNode }): ReactElement {
  const [isAwake, setAwake] = useState(true);
  const frame = useRef<View>(null);
  useEffect(() => {
    // A scroll that ended after the list was covered was reported as a scroll to the top.
    const scroller = (frame.current as unknown as Element).querySelector("[tabindex]");
    if (scroller?.scrollTop) scroller.dispatchEvent(new Event("scroll"));
    // eslint-disable-next-line react-hooks/set-state-in-effect -- it follows the effects themselves
    setAwake(true);
    return () => setAwake(false);
  }, []);
  return (
    <View ref={frame} style={{ flex: 1 }}>
      <Held isAwake={isAwake}>{children}</Held>
    </View>
  );
}

/** In a browser a covered screen has no size, and a list whose rows measure zero draws them all. */
export function WhileInFront({ children }: { children: ReactNode }): ReactElement {
  return (
    <Activity mode={useIsFocused() ? "visible" : "hidden"}>
      <OnceAwake>{children}</OnceAwake>
    </Activity>
  );
}
