/** Text limits count code points. */
export const LIMITS = {
  title: 120,
  body: 20_000,
  url: 8_000,
  photos: 10,
  previewTitle: 1_000,
  siteName: 255,
  categoryName: 30,
  clubName: 20,
  course: 80,
  holeNote: 500,
  speedNote: 200,
} as const;
