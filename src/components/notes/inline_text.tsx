import type { ReactElement } from "react";

import { Highlighted, Span, Text, type TextProps } from "@/components/ui/text";
import { parseInline, plainText } from "@/core/notes/inline_grammar";
import { matchRanges, stretchesOf } from "@/core/search/highlight";
import { openLink } from "@/stores/notes/note_actions";
import { usePalette } from "@/theme/scheme_context";

interface InlineTextProps extends TextProps {
  source: string;
  words: readonly string[];
}

/** One line's text, with its bold words, its links and the search's matches. */
export function InlineText({ source, words, ...props }: InlineTextProps): ReactElement {
  const linkStyle = { color: usePalette().onAccentSoft, textDecorationLine: "underline" } as const;
  const plain = plainText(source);
  const ranges = matchRanges(plain, words);
  const parts: ReactElement[] = [];
  let at = 0;
  for (const { text, bold, link } of parseInline(source)) {
    const content = (
      <Highlighted key={at} stretches={stretchesOf(plain, ranges, at, at + text.length)} />
    );
    const linkProps =
      link && ({ role: "link", style: linkStyle, onPress: () => openLink(text) } as const);
    parts.push(
      bold || link ? (
        <Span key={at} bold={bold} {...linkProps}>
          {content}
        </Span>
      ) : (
        content
      ),
    );
    at += text.length;
  }
  return (
    <Text selectable {...props}>
      {parts}
    </Text>
  );
}
