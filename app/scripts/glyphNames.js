// Every glyph that the app can draw. After a change, run `npm run fonts --workspace app`.
const names = (text) => text.trim().split(/\s+/);

module.exports = {
  Feather: names(`
    activity alert-circle alert-triangle archive arrow-down arrow-left arrow-right arrow-up award bar-chart-2 bell
    bell-off book-open bookmark briefcase calendar camera camera-off check check-circle check-square chevron-down
    chevron-left chevron-right chevron-up circle clipboard clock cloud-off columns copy credit-card download edit-2
    edit-3 external-link eye eye-off file file-plus file-text filter flag globe grid hash heart help-circle home image
    inbox info key link list lock log-in log-out mail map map-pin maximize-2 message-circle message-square mic mic-off
    minus minus-circle monitor moon more-horizontal more-vertical navigation paperclip pause pause-circle percent phone
    phone-call phone-incoming phone-off play plus plus-circle printer refresh-cw repeat rotate-ccw save search send
    settings share-2 shield skip-forward slash sliders smartphone square sun sunrise sunset tag thumbs-up trash-2
    trending-down trending-up upload upload-cloud user user-check user-x users video video-off volume-2 wifi-off x
    x-circle zap
  `),
  MaterialCommunityIcons: names(`
    account-group-outline account-heart-outline account-voice alarm baby-face-outline bank-outline bottle-tonic-plus-outline
    calendar-check-outline calendar-clock-outline calendar-plus calendar-remove-outline calendar-sync-outline
    camera-flip-outline card-account-details-outline cash cash-refund certificate-outline check-all check-decagram
    currency-try ear-hearing file-pdf-box flask-outline food-apple-outline google hand-heart-outline head-heart-outline
    history hospital-building human-cane medical-bag needle phone-hangup pill radiobox-blank radiobox-marked
    receipt-text-outline run scale-balance shield-check-outline sort star star-half-full star-outline stethoscope
    timer-sand translate wallet-outline
  `),
};
