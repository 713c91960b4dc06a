import { put } from "@/core/notebook/edits";

import {
  aPreview,
  aRound,
  aSpeed,
  categoryId,
  clubId,
  putNotes,
} from "../../tests/support/records";

const WORDS = {
  en: {
    video: "Lag putting drill: never three-putt again",
    videoNote: "Look at the hole on the practice strokes.",
    lesson: "Lesson: bunker play",
    lessonBody:
      "# Focus\nGreenside bunkers from soft sand\n# Fault\nSlowing down and leaning back\n# Fix\n> Open the face, then keep the speed\n- Weight stays **60% left**\n- Enter the sand two fingers behind the ball\n# Feel\nThrow the sand onto the green\n# Drills\n- [x] Line in the sand, 20 swings\n- [ ] Lead arm only, 10 balls",
    practice: "Practice: wedges",
    practiceBody:
      "# Menu\n- [x] 30y, 15 balls\n- [x] 50y, 15 balls\n- [x] 70y, 15 balls\n- [ ] Ladder drill\n- [ ] Up and down from 5 spots\n# What worked\nChest keeps turning through\n# Next time\n",
    article: "Five ways to stop slicing your driver",
    course: "Riverside",
    query: "sand",
  },
  ja: {
    video: "3パットがなくなる！ロングパットの距離感ドリル",
    videoNote: "素振りはカップを見ながら。",
    lesson: "レッスン：バンカー",
    lessonBody:
      "# 今日のテーマ\n柔らかい砂のガードバンカー\n# 課題\nインパクトでゆるんで右足に残る\n# 直し方\n> フェースを開いて、最後まで振り抜く\n- 体重は**左に6割**\n- ボールの指2本手前から砂に入れる\n# 感覚\n砂ごとグリーンに運ぶ\n# ドリル\n- [x] 線を引いて素振り20回\n- [ ] 左手一本で10球",
    practice: "練習：ウェッジ",
    practiceBody:
      "# メニュー\n- [x] 30y 15球\n- [x] 50y 15球\n- [x] 70y 15球\n- [ ] ラダードリル\n- [ ] 5か所から寄せワン\n# うまくいったこと\n胸を止めずに回す\n# 次回\n",
    article: "ドライバーのスライスを直す5つの方法",
    course: "リバーサイドゴルフ倶楽部",
    query: "砂",
  },
};

function daysAgo(days: number) {
  const at = new Date(Date.now() - days * 86_400_000).toISOString();
  return { createdAt: at, updatedAt: at };
}

/** A notebook after some weeks of use, with the picture files that it needs. */
export function sampleNotebook(language: "en" | "ja", picture: Buffer) {
  const words = WORDS[language];
  const day = (days) => daysAgo(days).createdAt.slice(0, 10);
  const edits = [
    ...putNotes(
      {
        id: "lesson",
        title: words.lesson,
        body: words.lessonBody,
        categoryId: categoryId("Bunker"),
        pinned: true,
        photoIds: ["photo"],
        ...daysAgo(12),
      },
      {
        body: words.videoNote,
        url: "https://youtu.be/Lag0Putt1Ab",
        preview: aPreview({ title: words.video, thumbnailPath: "thumbs/a.jpg" }),
        categoryId: categoryId("Putting"),
        source: "share",
        ...daysAgo(0),
      },
      {
        title: words.practice,
        body: words.practiceBody,
        categoryId: categoryId("Practice menu"),
        ...daysAgo(3),
      },
      {
        url: "https://golf.example/slice",
        preview: aPreview({ title: words.article, siteName: "golf.example", kind: "article" }),
        categoryId: categoryId("Driver"),
        ...daysAgo(40),
      },
    ),
    put("photos", {
      id: "photo",
      noteId: "lesson",
      path: "photos/a.jpg",
      width: 640,
      height: 360,
      createdAt: daysAgo(12).createdAt,
    }),
    ...[
      [45, 43],
      [47, 46],
      [44, null],
    ].map(([outManual, inManual], index) =>
      put(
        "rounds",
        aRound({ course: words.course, date: day(index * 9 + 2), outManual, inManual }),
      ),
    ),
    ...[102, 100.4, 101.1, 99.2, 98.5].map((mph, index) =>
      put("speedEntries", aSpeed({ mph, date: day(index * 6) })),
    ),
    put("speedEntries", aSpeed({ clubId: clubId("7i"), mph: 81.3 })),
  ];
  return { words, edits, pictures: { "thumbs/a.jpg": [...picture], "photos/a.jpg": [...picture] } };
}
