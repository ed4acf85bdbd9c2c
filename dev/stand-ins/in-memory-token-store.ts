import type { Tokens, TokenStore } from '@/lib/services';

export class InMemoryTokenStore implements TokenStore {
  constructor(public tokens: Tokens | null = null) {}

  async load(): Promise<Tokens | null> {
    return this.tokens;
  }

  async save(tokens: Tokens): Promise<void> {
    this.tokens = tokens;
  }

  async clear(): Promise<void> {
    this.tokens = null;
  }
}
