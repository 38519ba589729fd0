/** About thirty photos, as base64. */
const mostCharacters = 24_000_000;

/** Other people's photos, in memory only. The longest unseen go first. */
export class RecentPhotos {
  private readonly uris = new Map<string, string>();
  private characters = 0;

  get(key: string): string | undefined {
    const uri = this.uris.get(key);
    if (uri) {
      this.add(key, uri);
    }
    return uri;
  }

  add(key: string, uri: string): void {
    this.drop(key);
    this.uris.set(key, uri);
    this.characters += uri.length;
    for (const oldest of this.uris.keys()) {
      if (this.characters <= mostCharacters) {
        break;
      }
      this.drop(oldest);
    }
  }

  private drop(key: string): void {
    this.characters -= this.uris.get(key)?.length ?? 0;
    this.uris.delete(key);
  }
}
