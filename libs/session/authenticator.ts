import type { AxiosRequestConfig } from "axios";
import { createApiClient } from "@/libs/api/api-client";
import { hasErrorCode } from "@/libs/api/errors";
import type { SendRequest } from "@/libs/api/transport";
import type { Session } from "@/libs/api/types";

export type Tokens = Pick<Session, "accessToken" | "refreshToken">;

interface AuthenticatorHandlers {
  onRefresh: () => Promise<void>;
  /** The server rejected the refresh token. A timeout does not call this. */
  onRejection: () => void;
}

/** Sends requests with one session's access token, and refreshes it once on a 401. */
export class Authenticator {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly transport: SendRequest,
    public tokens: Tokens,
    private readonly handlers: AuthenticatorHandlers,
  ) {}

  getHeaders(): Record<string, string> {
    return { Authorization: `Bearer ${this.tokens.accessToken}` };
  }

  readonly sendRequest: SendRequest = async (config) => {
    const usedTokens = this.tokens;
    try {
      return await this.sendWithToken(config);
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized")) throw error;
      // Requests that fail together share one refresh.
      if (this.tokens === usedTokens) this.pendingRefresh ??= this.refreshTokens();
      await this.pendingRefresh;
      return this.sendWithToken(config);
    }
  };

  private sendWithToken(config: AxiosRequestConfig): Promise<unknown> {
    return this.transport({ ...config, headers: { ...config.headers, ...this.getHeaders() } });
  }

  private async refreshTokens(): Promise<void> {
    try {
      const body = { refreshToken: this.tokens.refreshToken };
      const { accessToken, refreshToken } = await createApiClient(this.transport).post(
        "/auth/refresh",
        { body },
      );
      this.tokens = { accessToken, refreshToken };
      await this.handlers.onRefresh();
    } catch (error) {
      if (hasErrorCode(error, "unauthorized")) this.handlers.onRejection();
      throw error;
    } finally {
      this.pendingRefresh = null;
    }
  }
}
