import sumBy from 'lodash-es/sumBy.js';

/**
 * An in-memory model of the money flow for property tests. It imports nothing
 * from src/ and keeps no ledger: each purchase stores how much of its
 * donation has been billed and paid.
 */
export class MoneyFlowModel {
  purchases = [];
  refunds = [];
  settlements = [];
  payouts = [];

  /** A purchase row also carries its `charityId`, its `rateBps` and `isDoubleDay`. */
  importRows({ importId, merchantId, rows }) {
    for (const row of rows) {
      const stored = { ...row, importId, merchantId };
      if (row.type === 'refund') {
        this.#addRefundRow(stored);
      } else {
        this.#addPurchaseRow(stored);
      }
    }
  }

  /** Returns false when the import refunded a purchase of another import. */
  voidImport(importId) {
    const isOwn = row => row.importId === importId;
    const refundedPurchases = this.refunds
      .filter(isOwn)
      .flatMap(refund => this.#findPurchase(refund.originalFeedRef) ?? []);
    if (!refundedPurchases.every(isOwn)) {
      return false;
    }
    this.refunds = this.refunds.filter(refund => !isOwn(refund));
    for (const purchase of this.purchases.filter(isOwn)) {
      purchase.isVoided = true;
    }
    return true;
  }

  /** Returns the settlement, or undefined when nothing is due. */
  issueSettlement(merchantId) {
    const donations = this.#listDonations('merchantId', merchantId);
    const settlement = this.#issueDocument(donations, 'billing');
    if (settlement) {
      this.settlements.push(Object.assign(settlement, { merchantId }));
    }
    return settlement;
  }

  /** Returns the payout, or undefined when nothing is due. */
  issuePayout(charityId) {
    const donations = this.#listDonations('charityId', charityId).filter(
      donation => donation.billing?.firstDocument.isPaid,
    );
    const payout = this.#issueDocument(donations, 'payment');
    if (payout) {
      this.payouts.push(Object.assign(payout, { charityId }));
    }
    return payout;
  }

  getMerchantBalance(merchantId) {
    const donations = this.#listDonations('merchantId', merchantId);
    const billed = this.settlements.filter(
      row => row.merchantId === merchantId,
    );
    return {
      recordedCents: this.#sumRemainingCents(donations),
      unbilledCents: this.#sumRemainingCents(donations, 'billing'),
      billedCents: sumBy(billed, 'totalCents'),
      collectedCents: sumBy(billed, row => (row.isPaid ? row.totalCents : 0)),
      merchantCreditCents: this.#sumExcessCents(donations, 'billing'),
    };
  }

  getCharityBalance(charityId) {
    const donations = this.#listDonations('charityId', charityId);
    const issued = this.payouts.filter(row => row.charityId === charityId);
    return {
      recordedCents: this.#sumRemainingCents(donations),
      pendingCents: this.#sumRemainingCents(
        donations.filter(donation => !donation.billing?.firstDocument.isPaid),
      ),
      paidOutCents: sumBy(issued, row => (row.isPaid ? row.totalCents : 0)),
      charityReceivableCents: this.#sumExcessCents(donations, 'payment'),
    };
  }

  listDonationStates(charityId) {
    return this.#listDonations('charityId', charityId).map(donation => ({
      status: this.#getStatus(donation),
      netDonationCents: this.#getNetCents(donation),
    }));
  }

  #addRefundRow(row) {
    if (!this.refunds.some(refund => refund.feedRef === row.feedRef)) {
      this.refunds.push({ ...row, cumulativeCents: 0 });
    }
  }

  #addPurchaseRow({ refundedCents, ...row }) {
    if (!this.#findPurchase(row.feedRef)) {
      this.purchases.push(row);
    }
    const storedCents = this.#listRefunds(row).map(
      refund => refund.cumulativeCents,
    );
    if (refundedCents > Math.max(0, ...storedCents)) {
      this.refunds.push({
        importId: row.importId,
        originalFeedRef: row.feedRef,
        amountCents: 0,
        cumulativeCents: refundedCents,
      });
    }
  }

  /** `stage` is the property in which a donation stores what was issued for it. */
  #issueDocument(donations, stage) {
    const changedDonations = donations.filter(
      donation => donation[stage]?.cents !== this.#getNetCents(donation),
    );
    const totalCents = this.#sumRemainingCents(changedDonations, stage);
    if (changedDonations.length === 0 || totalCents < 0) {
      return undefined;
    }
    const document = { totalCents, isPaid: totalCents === 0 };
    for (const donation of changedDonations) {
      donation[stage] = {
        firstDocument: donation[stage]?.firstDocument ?? document,
        cents: this.#getNetCents(donation),
      };
    }
    return document;
  }

  #sumRemainingCents(donations, stage) {
    return sumBy(
      donations,
      donation => this.#getNetCents(donation) - (donation[stage]?.cents ?? 0),
    );
  }

  #sumExcessCents(donations, stage) {
    const issuedDonations = donations.filter(donation => donation[stage]);
    return Math.abs(this.#sumRemainingCents(issuedDonations, stage));
  }

  #getStatus(donation) {
    if (this.#getEarningCents(donation) === 0) {
      return 'reversed';
    }
    if (donation.payment?.firstDocument.isPaid) {
      return 'paid_out';
    }
    return donation.billing?.firstDocument.isPaid ? 'confirmed' : 'pending';
  }

  #getNetCents(donation) {
    const { rateBps, isDoubleDay } = donation;
    const bps = isDoubleDay ? Math.min(2 * rateBps, 500) : rateBps;
    return Number(BigInt(this.#getEarningCents(donation) * bps) / 10000n);
  }

  #getEarningCents(purchase) {
    const refunds = this.#listRefunds(purchase);
    const refundedCents = Math.max(
      sumBy(refunds, 'amountCents'),
      ...refunds.map(refund => refund.cumulativeCents),
    );
    const cents = purchase.amountCents - refundedCents;
    return purchase.isVoided || cents < 100 ? 0 : cents;
  }

  #listDonations(key, id) {
    return this.purchases.filter(
      purchase => purchase[key] === id && purchase.amountCents >= 100,
    );
  }

  #listRefunds({ feedRef }) {
    return this.refunds.filter(refund => refund.originalFeedRef === feedRef);
  }

  #findPurchase(feedRef) {
    return this.purchases.find(row => row.feedRef === feedRef && !row.isVoided);
  }
}
