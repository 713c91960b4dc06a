/** What the repository relies on, whichever device keeps the files. */
export function fileStoreContract(makeStore) {
  test("keeps text and bytes, and lists one folder", async () => {
    const files = makeStore();
    expect(await files.list("first")).toEqual([]);
    await files.write("first/a.json", "左肩 ⛳");
    await files.write("second/b.jpg", new Uint8Array([0, 255, 7]));
    expect(await files.list("first")).toEqual(["a.json"]);
    expect(await files.readText("first/a.json")).toBe("左肩 ⛳");
    expect([...(await files.readBytes("second/b.jpg"))]).toEqual([0, 255, 7]);
  });

  test("replaces a longer file whole", async () => {
    const files = makeStore();
    await files.write("third/a", "a long first version");
    await files.write("third/a", "short");
    expect(await files.readText("third/a")).toBe("short");
  });

  test("renames, but never over another file", async () => {
    const files = makeStore();
    await files.write("fourth/a", "one");
    await files.rename("fourth/a", "fourth/b");
    expect(await files.list("fourth")).toEqual(["b"]);
    await files.write("fourth/a", "two");
    await expect(files.rename("fourth/a", "fourth/b")).rejects.toThrow();
    expect(await files.readText("fourth/b")).toBe("one");
  });

  test("removes a file twice without complaint, and cannot read it afterwards", async () => {
    const files = makeStore();
    await files.write("fifth/a", "one");
    await files.remove("fifth/a");
    await files.remove("fifth/a");
    await expect(files.readText("fifth/a")).rejects.toThrow();
  });
}
