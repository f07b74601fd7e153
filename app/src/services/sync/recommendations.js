import { readParticipation } from "@/database/participations";
import { readRecommendations, writeRecommendations } from "@/database/recommendations";
import { RECOMMENDATIONS } from "@/entities/syncRules";

export function createRecommendations({ db, backend }) {
  return {
    cached: (accountId) => db.read((tx) => readRecommendations(tx, accountId)),

    async refresh(accountId, language) {
      const before = await db.read((tx) => readParticipation(tx, accountId));
      const { recommendations } = await backend.call(accountId, "listRecommendations", { query: { language } });
      await db.write([RECOMMENDATIONS], async (tx) => {
        // A reply that was under way during a deletion must not bring anything back.
        const { deletionStamp } = await readParticipation(tx, accountId);
        if (deletionStamp === before.deletionStamp) await writeRecommendations(tx, accountId, recommendations);
      });
    },
  };
}
