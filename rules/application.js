// Where an expert stands on the way to approval, read from their own profile.

/** The documents that approval needs: one identity document, and a certificate for each category. */
export function documentSlots(profile) {
  const wanted = [{ kind: 'identity' }, ...profile.categories.map((category) => ({ kind: 'certificate', category }))];
  return wanted.map(({ kind, category }) => {
    const files = profile.documents.filter((file) => file.kind === kind && (!category || file.category === category));
    const approved = category ? profile.approvedCategories.includes(category) : profile.verification === 'approved';
    const reason = category && !approved ? profile.rejections[category] : undefined;
    const state = reason ? 'rejected' : !files.length ? 'missing' : approved ? 'approved' : 'uploaded';
    return { key: category ?? kind, kind, category, files, state, reason };
  });
}

/** `unstarted`, `needs_documents`, `pending`, `rejected`, `approved` or `suspended`. One certificate starts a review. */
export function applicationStage(profile) {
  if (profile.suspended) return 'suspended';
  if (!profile.categories.length) return 'unstarted';
  if (profile.verification !== 'pending') return profile.verification;
  const [identity, ...certificates] = documentSlots(profile);
  return identity.files.length && certificates.some((slot) => slot.files.length) ? 'pending' : 'needs_documents';
}
