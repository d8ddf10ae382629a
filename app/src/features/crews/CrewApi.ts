import { conversationKeySchema } from '@fishing-chart/core/api/conversations';
import {
  inviteLinkSchema,
  invitePreviewSchema,
  type InvitePreview,
} from '@fishing-chart/core/api/invites';
import type { Report } from '@fishing-chart/core/api/messages';
import type { ApiClient, ApiRequest } from '../../data/ApiClient';

/**
 * Changes who the user can message. None of it is queued: with no signal a call rejects, so nobody
 * believes that a member has been removed who has not.
 */
export class CrewApi {
  constructor(
    private readonly api: ApiClient,
    private readonly refreshConversations: () => Promise<void>,
  ) {}

  /** Returns the conversation's id. */
  createCrew(name: string): Promise<string> {
    return this.joinConversation({ method: 'POST', path: '/crews', body: { name } });
  }

  renameCrew(crewId: string, name: string): Promise<void> {
    return this.sendChange({ method: 'PATCH', path: `/crews/${crewId}`, body: { name } });
  }

  resetCrewInvite(crewId: string): Promise<void> {
    return this.sendChange({ method: 'POST', path: `/crews/${crewId}/invite`, body: {} });
  }

  removeMember(crewId: string, memberId: string): Promise<void> {
    return this.sendChange({ method: 'DELETE', path: `/crews/${crewId}/members/${memberId}` });
  }

  /** Returns the link. */
  async createPersonalInvite(): Promise<string> {
    const request: ApiRequest = { method: 'POST', path: '/invites', body: {} };
    return (await this.api.requestJson(request, inviteLinkSchema)).url;
  }

  previewInvite(code: string): Promise<InvitePreview> {
    const request: ApiRequest = { method: 'POST', path: '/invites/preview', body: { code } };
    return this.api.requestJson(request, invitePreviewSchema);
  }

  /** Returns the conversation's id. */
  acceptInvite(code: string): Promise<string> {
    return this.joinConversation({ method: 'POST', path: '/invites/accept', body: { code } });
  }

  blockUser(userId: string): Promise<void> {
    return this.sendChange({ method: 'PUT', path: `/blocks/${userId}`, body: {} });
  }

  unblockUser(userId: string): Promise<void> {
    return this.sendChange({ method: 'DELETE', path: `/blocks/${userId}` });
  }

  reportMessage(report: Report): Promise<void> {
    return this.api.sendRequest({ method: 'POST', path: '/reports', body: report });
  }

  private async joinConversation(request: ApiRequest): Promise<string> {
    const { conversationId } = await this.api.requestJson(request, conversationKeySchema);
    await this.refreshConversations();
    return conversationId;
  }

  private async sendChange(request: ApiRequest): Promise<void> {
    await this.api.sendRequest(request);
    await this.refreshConversations();
  }
}
