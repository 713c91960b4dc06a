import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Photo } from "@/core/notebook/records";
import { PhotoIntake } from "@/stores/photos/photo_intake";

export function usePhotoIntake(
  noteId: string,
  attached: { get(): Photo[]; set(photos: Photo[]): void },
): { intake: PhotoIntake; preparing: number } {
  const [intake] = useState(() => new PhotoIntake(noteId, attached));
  useEffect(() => () => intake.close(), [intake]);
  return { intake, preparing: useStore(intake.progress, (state) => state.preparing) };
}
