import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { MIN_RADIUS_KM } from '../../features/sellerList/searchRadius';
import type { MapHandle, MapMarker, MapViewProps } from '../../platform/map';
import type { NearbySeller } from '../../services/api/schema';
import { useIsShortScreen } from '../../theme/screenSize';
import { BUTTON_MARGIN, COVERED_EDGE_HEIGHT, getMapRegion, layOutMarkers } from './mapLayout';
import type { SellerSearch } from './useSellerSearch';

const VISIBLE_HEIGHTS = { short: 72, regular: 152 };
/** The server lists no more than this many of the nearest sellers. */
const MAX_SELLER_COUNT = 50;

export interface SellerMapProps {
  MapView: ComponentType<MapViewProps>;
  search: SellerSearch;
  onSellerPress: (seller: NearbySeller) => void;
}

/** The map is locked, so that a drag on it scrolls the list. */
export function SellerMap({ MapView, search, onSellerPress }: SellerMapProps): ReactNode {
  const { t } = useTranslation();
  const { address, sellers } = search;
  const mapRef = useRef<MapHandle>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [layout, setLayout] = useState({ width: useSafeAreaFrame().width, height: 0 });
  const collapsedHeight = VISIBLE_HEIGHTS[useIsShortScreen() ? 'short' : 'regular'];
  const visibleHeight = isExpanded ? layout.width : collapsedHeight;
  const radiusKm = getShownRadiusKm(search);
  const viewport = { center: address, radiusKm, width: layout.width, visibleHeight };
  const region = getMapRegion(viewport);

  const fitRegion = useEffectEvent(() => mapRef.current?.moveCamera(region));
  useEffect(() => fitRegion(), [address, radiusKm, layout]);

  const sellerMarkers = layOutMarkers(sellers, viewport).map(
    ({ seller, ...marker }): MapMarker => ({
      ...marker,
      id: seller.id,
      label: t('home.map.sellerPin', { name: seller.name }),
      onPress: () => onSellerPress(seller),
    }),
  );
  const homeMarker: MapMarker = {
    id: 'home',
    image: 'home',
    position: address,
    label: address.label,
  };

  return (
    <View
      style={{
        height: visibleHeight + 2 * COVERED_EDGE_HEIGHT,
        marginBottom: -COVERED_EDGE_HEIGHT,
      }}
      // A hidden screen can report an empty layout.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      <MapView
        ref={mapRef}
        isLocked
        coveredEdgeHeight={COVERED_EDGE_HEIGHT}
        label={t('home.map.label')}
        initialRegion={region}
        markers={[homeMarker, ...sellerMarkers]}
      />
      <View
        className="absolute"
        style={{ top: COVERED_EDGE_HEIGHT + BUTTON_MARGIN, right: BUTTON_MARGIN }}
      >
        <IconButton
          icon={isExpanded ? 'contract-outline' : 'expand-outline'}
          label={t(isExpanded ? 'home.map.collapse' : 'home.map.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

/** A full list can end well inside the search radius, so the map then fits its farthest seller. */
function getShownRadiusKm({ sellers, radiusKm }: SellerSearch): number {
  if (sellers.length < MAX_SELLER_COUNT) return radiusKm;
  return Math.ceil(Math.max(MIN_RADIUS_KM, ...sellers.map(({ distanceKm }) => distanceKm)));
}
