import { expertCard } from './card.js';
import { announceProfile, changeStanding, isRelied, standingOf, without } from './standing.js';

const NO_SCHEDULE = { workingHours: [], blockedTimes: [], gapMin: 0, noticeMin: 0 };

export function documentView({ id, expertId, kind, category, mediaType, bytes, uploadedAt }, approved = false) {
  return { id, expertId, kind, category, mediaType, bytes, uploadedAt, approved };
}

/** What staff may see of a profile: all but the bank account and the diary. */
export function standingView(ctx, standing) {
  const { categories, cities, bio, basePrices, lateRefundPercent, verification, rejectReason, rejections } = standing;
  return {
    ...expertCard(standing),
    userId: standing.expertId,
    categories,
    cities,
    bio,
    basePrices,
    lateRefundPercent,
    clinicAddress: ctx.vault.open(standing.clinicAddressSealed),
    verification,
    rejectReason,
    suspended: Boolean(standing.suspendedAt),
    approvedCategories: standing.approvedCategories,
    rejections,
    documents: standing.documents.map((document) => documentView(document, isRelied(standing, document))),
  };
}

export async function ownProfile(ctx, user) {
  const standing = await standingOf(ctx, user.id);
  return {
    ...standingView(ctx, standing),
    iban: ctx.vault.open(standing.ibanSealed),
    availability: { travelDistricts: standing.travelDistricts, ...NO_SCHEDULE, ...standing.schedule },
  };
}

/** A category that is dropped loses its approval, so adding it again sends it back to staff. */
export async function saveProfile(ctx, user, { categories, basePrices, clinicAddress, iban, ...plain }) {
  await changeStanding(ctx, user.id, async (tx, standing) => {
    await tx.db
      .updateTable('expertProfiles')
      .set({
        ...plain,
        basePrices: JSON.stringify(basePrices),
        clinicAddressSealed: tx.vault.seal(clinicAddress),
        ibanSealed: tx.vault.seal(iban),
      })
      .where('userId', '=', user.id)
      .execute();
    const dropped = standing.categories.filter((category) => !categories.includes(category));
    return {
      categories,
      approvedCategories: standing.approvedCategories.filter((category) => categories.includes(category)),
      rejections: without(standing.rejections, dropped),
    };
  });
  return ownProfile(ctx, user);
}

export async function saveAvailability(ctx, user, { travelDistricts, ...schedule }) {
  await ctx.db
    .updateTable('expertProfiles')
    .set({ travelDistricts, schedule: JSON.stringify(schedule) })
    .where('userId', '=', user.id)
    .execute();
  announceProfile(ctx, user.id);
  return ownProfile(ctx, user);
}
