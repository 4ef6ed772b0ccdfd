interface SkiaObject {
  dispose: () => void;
}

/** Marks a Skia object to be disposed of when the work ends, and hands it back. */
export type Temporary = <T extends SkiaObject>(object: T) => T;

/** Skia's memory lies outside JavaScript's heap, so it is freed as soon as the work is done. */
export function disposing<Result>(work: (temporary: Temporary) => Result): Result {
  const objects: SkiaObject[] = [];
  try {
    return work((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.forEach((object) => object.dispose());
  }
}
