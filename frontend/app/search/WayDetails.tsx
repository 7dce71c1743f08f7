import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { Fragment, type ReactElement } from "react";
import type { AppParams } from "@/app/navigation";
import { QueryState } from "@/components/common/QueryState";
import { ChangeNote } from "@/components/results/ChangeNote";
import { ClassLine } from "@/components/results/ClassLine";
import { LegChips } from "@/components/results/LegChips";
import { TripFacts } from "@/components/results/TripFacts";
import { useTripDetail } from "@/hooks/useWays";
import { legsOf, type Way } from "@/utils/ways";

function LegFacts({ tripId, ...moments }: { tripId: string; startAt: string; now: number }): ReactElement {
  const navigation = useNavigation<NavigationProp<AppParams>>();
  return (
    <QueryState query={useTripDetail(tripId)}>
      {(trip) => (
        <TripFacts
          trip={trip}
          {...moments}
          onOperator={() => navigation.navigate("Operator", { operatorId: trip.operatorId })}
        />
      )}
    </QueryState>
  );
}

/** The inside of an open card. Stops are fetched only now, which keeps a search small. */
export function WayDetails({ way, now }: { way: Way; now: number }): ReactElement {
  const legs = legsOf(way);
  return (
    <>
      {legs.map((leg, index) => {
        const next = legs[index + 1];
        return (
          <Fragment key={leg.id}>
            {way.kind === "journey" && (
              <>
                <LegChips legs={[leg]} />
                <ClassLine trip={leg} passengers={1} />
              </>
            )}
            <LegFacts tripId={leg.id} startAt={way.first.departAt} now={now} />
            {next && <ChangeNote arriving={leg} leaving={next} />}
          </Fragment>
        );
      })}
    </>
  );
}
