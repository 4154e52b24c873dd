import { useContext, useState } from 'react';
import { View } from 'react-native';
import { TextInputContext } from '../../contexts/TextInputContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { useFieldBoxStyle } from '../../hooks/useFieldBoxStyle';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';

/** `counterLimit` shows a counter and, unlike maxLength, never cuts pasted text. Other props go to TextInput. */
export const TextField = ({
    label,
    value,
    onChange,
    onBlur,
    error,
    hint,
    icon,
    counterLimit,
    trailing,
    style,
    inputStyle,
    ...props
}) => {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const { Input } = useContext(TextInputContext);
    const [isFocused, setIsFocused] = useState(false);
    const boxStyle = useFieldBoxStyle({ error, isFocused });
    const text = value ?? '';

    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <FieldFrame
            label={label}
            error={error}
            hint={hint}
            counter={counterLimit ? `${text.length}/${counterLimit}` : null}
            style={style}
        >
            <View style={boxStyle}>
                {icon ? <Icon name={icon} color="quiet" /> : null}
                <Input
                    aria-label={label}
                    value={text}
                    onChangeText={onChange}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    placeholderTextColor={colors.quiet}
                    cursorColor={colors.brand}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    style={[styles.input, props.multiline && styles.multiline, inputStyle]}
                    {...props}
                />
                {trailing}
            </View>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((colors) => ({
    // The surrounding box shows the focus, so the input's own outline is removed.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        fontSize: 16,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
}));
