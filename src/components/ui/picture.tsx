import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import { usePictureUri } from "@/hooks/photos/use_picture_uri";

interface PictureProps extends Pick<ImageProps, "style" | "contentFit" | "testID"> {
  path: string;
  /** Left out when the words beside the picture say the same. */
  label?: string;
}

export function Picture({ path, label = "", ...props }: PictureProps): ReactElement {
  const uri = usePictureUri(path);
  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={path}
      cachePolicy="memory"
      accessibilityLabel={label}
      {...props}
    />
  );
}
