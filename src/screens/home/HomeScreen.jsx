import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isInsideArea } from '../../../functions/domain/area/index.js';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FindRideForm } from '../../components/home/FindRideForm';
import { HomeHeader } from '../../components/home/HomeHeader';
import { COLLAPSED_SHEET_HEIGHT, HomeSheet } from '../../components/home/HomeSheet';
import { PilotPanel } from '../../components/home/PilotPanel';
import { AreaMap, listEndPins } from '../../components/map/AreaMap';
import { CityShortcuts } from '../../components/map/CityShortcuts';
import { Button, Column, Notice } from '../../components/ui';
import { useHomeCamera } from '../../hooks/useHomeCamera';
import { useRideSearch } from '../../hooks/useRideSearch';
import { selectRoleView } from '../../store/slices/session';
import { createThemedStyles, RADIUS, SPACE } from '../../theme';

export function HomeScreen({ navigation }) {
  const styles = useStyles();
  const isRiderView = useSelector(selectRoleView) === 'rider';
  const [isExpanded, setIsExpanded] = useState(false);
  const expandSheet = () => setIsExpanded(true);
  const { camera, moveCamera, isFromStale, locationProblem } = useHomeCamera();
  const { search, changeSearch, submitSearch, isSearching, hasSubmitted, error } = useRideSearch({
    onPlaceError: expandSheet,
  });

  function handleSearchChange(changes) {
    changeSearch(changes);
    const place = changes.from ?? changes.to;
    if (place && !isInsideArea(place)) expandSheet();
  }

  return (
    <View style={styles.page}>
      <HomeHeader />
      <View style={styles.mapArea}>
        <AreaMap
          camera={camera}
          pins={listEndPins(search)}
          verticalInset={RADIUS.panel}
          style={styles.map}
        >
          {locationProblem && (
            <Column style={styles.guidance}>
              <View style={styles.gutters}>
                <Notice message={locationProblem} />
              </View>
              <CityShortcuts onSelect={moveCamera} />
            </Column>
          )}
        </AreaMap>
        <HomeSheet isExpanded={isExpanded} onExpandedChange={setIsExpanded}>
          {isRiderView ? (
            <FindRideForm
              search={search}
              hasSubmitted={hasSubmitted}
              isExpanded={isExpanded}
              onChange={handleSearchChange}
              onExpand={expandSheet}
            />
          ) : (
            <PilotPanel />
          )}
        </HomeSheet>
      </View>
      <View style={[styles.gutters, styles.action]}>
        {isRiderView ? (
          <SubmitButton
            label="Find ride"
            icon="magnify"
            request={{ isLoading: isSearching || isFromStale, error }}
            onPress={submitSearch}
          />
        ) : (
          <Button
            label="Offer a ride"
            icon="steering"
            onPress={() => navigation.navigate('OfferRide')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
  mapArea: { flex: 1 },
  // The map extends under the rounded corners of both panels.
  map: { flex: 1, marginTop: -RADIUS.panel, marginBottom: COLLAPSED_SHEET_HEIGHT - RADIUS.panel },
  guidance: { marginTop: RADIUS.panel + SPACE.sm },
  gutters: { paddingHorizontal: SPACE.gutter },
  action: { paddingTop: SPACE.xs, paddingBottom: SPACE.md, backgroundColor: palette.page },
}));
