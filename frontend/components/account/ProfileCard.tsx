import type { User } from "@ttb/core/schemas/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";

interface Props {
  /** Null for a guest. */
  user: User | null;
  onSignIn: () => void;
  onRename: () => void;
}

export function ProfileCard({ user, onSignIn, onRename }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Icon name={user ? "person-circle" : "person-circle-outline"} size={48} color="pill" />
        <View style={styles.text}>
          <AppText variant="title">
            {user ? user.displayName || t("account.name.add") : t("account.guestTitle")}
          </AppText>
          <AppText variant="row" color="secondary">
            {user ? (user.email ?? user.phone) : t("account.guestMessage")}
          </AppText>
        </View>
        {user && <IconButton icon="create-outline" color="accent" label={t("account.name.edit")} onPress={onRename} />}
      </Row>
      {!user && <Button label={t("account.signIn")} onPress={onSignIn} />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
