/** Claims reference cards, so this runs before the cards of `userId` are deleted. */
export async function deleteUserClaims(client, userId) {
  await client.query('DELETE FROM donation_claims WHERE user_id = $1', [
    userId,
  ]);
}
