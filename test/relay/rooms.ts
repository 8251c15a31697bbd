import type { AdmittedMember, Member } from './connection';

/** The members of each code. One room can hold several sessions. */
export class Rooms {
  private readonly membersByCode = new Map<string, Member[]>();

  addMember(member: Member): void {
    this.membersByCode.set(member.code, [
      ...this.getMembers(member.code),
      member,
    ]);
  }

  removeMember(member: Member): void {
    const members = this.getMembers(member.code).filter(
      other => other !== member,
    );
    if (members.length > 0) this.membersByCode.set(member.code, members);
    else this.membersByCode.delete(member.code);
  }

  getMembers(code: string): Member[] {
    return this.membersByCode.get(code) ?? [];
  }

  /** Returns the other admitted members of the member's session. */
  getPeers(member: AdmittedMember): Member[] {
    return this.getMembers(member.code).filter(
      other => other !== member && other.sessionId === member.sessionId,
    );
  }
}

export const isController = (member: Member): boolean =>
  member.role === 'controller';
