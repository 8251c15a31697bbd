import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JoinLink } from '../domain/input/joinLink';

export type RootStackParamList = {
  Home: undefined;
  CreateSession: undefined;
  Join: { link: JoinLink } | undefined;
  StageDisplay: undefined;
  Controller: undefined;
  ControllerStage: undefined;
  Devices: undefined;
  ShareSession: undefined;
  Style: undefined;
  Rundown: undefined;
  RundownImport: undefined;
  SavedRundowns: undefined;
  Report: undefined;
  Upgrade: undefined;
  Settings: undefined;
  Legal: undefined;
  LegalDocument: { document: 'terms' | 'privacy' | 'licences' };
  Support: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
