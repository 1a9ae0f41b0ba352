import { runInTransaction } from '../../lib/database.js';
import { getLocalDate } from '../../lib/dates.js';
import { ApiError, ConflictError } from '../../lib/errors.js';
import { notifyClaimAnswered } from '../notifications/service.js';
import { lockUser, lockUserIfExists } from '../users/repository.js';
import { loadPurchaseRecords } from './purchase-records.js';
import {
  countOpenClaims,
  getClaim,
  insertClaim,
  setClaimAnswer,
} from './repository.js';
import { buildPurchaseCheck } from './rules.js';

const MAX_OPEN_CLAIMS = 10;

export async function checkPurchase(db, purchase, now) {
  const records = await loadPurchaseRecords(db, purchase);
  if (purchase.purchaseDate > getLocalDate(now, records.merchant.timeZone)) {
    throw new ApiError(
      400,
      'future_date',
      'That day has not started at this merchant. Choose the date on your receipt.',
    );
  }
  return buildPurchaseCheck(purchase, records);
}

export function fileClaim({ pool, clock }, { note, ...purchase }) {
  return runInTransaction(pool, async client => {
    await lockUser(client, purchase.userId);
    const now = clock.now();
    const check = await checkPurchase(client, purchase, now);
    assertClaimAllowed(check, await countOpenClaims(client, purchase.userId));
    const { id } = await insertClaim(client, {
      ...purchase,
      note: note?.trim(),
      outcome: check.outcome,
      createdAt: now,
    });
    return getClaim(client, id);
  });
}

function assertClaimAllowed({ claimId, isClaimable }, openClaimCount) {
  if (claimId) {
    throw new ConflictError(
      'claim_exists',
      'You have already filed a claim for this purchase',
    );
  }
  if (!isClaimable) {
    throw new ConflictError(
      'claim_not_needed',
      'We already know what happened to this purchase. Check it again to see.',
    );
  }
  if (openClaimCount >= MAX_OPEN_CLAIMS) {
    throw new ConflictError(
      'claim_limit_reached',
      `You have ${MAX_OPEN_CLAIMS} claims waiting. You can file another once we answer one.`,
    );
  }
}

/** Adds a new purchase check, because the purchase may have arrived since the claim was filed. */
export async function getClaimDetail({ pool, clock }, claimId) {
  const claim = await getClaim(pool, claimId);
  return {
    ...claim,
    currentCheck: await checkPurchase(pool, claim, clock.now()),
  };
}

/** Repeating the same `answer` changes nothing and sends no second notification. */
export function answerClaim({ pool, clock }, { claimId, answer }) {
  return runInTransaction(pool, async client => {
    const { userId, merchantId } = await getClaim(client, claimId);
    // Account deletion locks the user before the claims, so this takes the same order.
    await lockUserIfExists(client, userId);
    const now = clock.now();
    const isFirstAnswer = await setClaimAnswer(client, {
      claimId,
      answer,
      now,
    });
    const claim = await getClaim(client, claimId);
    if (isFirstAnswer) {
      await notifyClaimAnswered(client, { claimId, userId, merchantId, now });
    } else if (claim.answer !== answer) {
      throw new ConflictError(
        'claim_answered',
        `Claim ${claimId} already has a different answer`,
      );
    }
    return claim;
  });
}
